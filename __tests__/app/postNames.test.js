import { abbreviatePostName } from '../../utils/venues';

test.each([
  ['Gate 12', 'G12'],
  ['Gate 4a east', 'G4A'],
  ['North concourse', 'NC'],
  ['Concourse (north)', 'CN'],
  ['Tunnel', 'T'],
  ['()', '('],
])('the pin of "%s" is labelled %s', (name, expected) => {
  expect(abbreviatePostName(name)).toBe(expected);
});
