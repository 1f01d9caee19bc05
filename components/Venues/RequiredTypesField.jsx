import { FieldFrame, SwitchField } from '../common';

/** `value` is an array of certificate type ids. Types that everyone needs are not offered. */
export function RequiredTypesField({ types, value, error, onChange }) {
  const universalNames = types.filter((type) => type.requiredForRole).map((type) => type.name);
  const hint = universalNames.length > 0 ? `Every post needs: ${universalNames.join(', ')}.` : null;
  if (types.length === 0) return null;

  function setRequired(typeId, isRequired) {
    onChange(isRequired ? [...value, typeId] : value.filter((id) => id !== typeId));
  }

  return (
    <FieldFrame label="Certificates needed here" hint={hint} error={error}>
      {types
        .filter((type) => !type.requiredForRole)
        .map((type) => (
          <SwitchField
            key={type.id}
            label={type.name}
            value={value.includes(type.id)}
            onChange={(isRequired) => setRequired(type.id, isRequired)}
          />
        ))}
    </FieldFrame>
  );
}
