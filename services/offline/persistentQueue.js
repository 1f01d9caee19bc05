import { readStoredEntries } from './storedEntries';

const FORMAT_VERSION = 1;

const compareBySequence = (a, b) => a.sequenceNumber - b.sequenceNumber;

/**
 * A durable FIFO queue over an AsyncStorage-compatible `storage`. Each item has its own key, so two
 * browser tabs cannot overwrite each other's items. `onChange(items)` runs after every change.
 */
export function createPersistentQueue({ storage, keyPrefix, onChange }) {
  const itemKeyPrefix = `${keyPrefix}.item.`;
  const sequenceKey = `${keyPrefix}.sequence`;
  let items = [];
  let lastOperation = Promise.resolve();

  /** Serialises storage operations, so a reload cannot overwrite a concurrent change. */
  function runExclusive(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  function setItems(newItems) {
    items = newItems.sort(compareBySequence);
    onChange(items);
  }

  const getOtherItems = (clientId) => items.filter((item) => item.clientId !== clientId);

  async function writeItem(item) {
    await storage.setItem(itemKeyPrefix + item.clientId, JSON.stringify(item));
    setItems([...getOtherItems(item.clientId), item]);
    return item;
  }

  async function reloadItems() {
    const entries = await readStoredEntries(storage, itemKeyPrefix);
    const storedItems = entries.map(([, json]) => JSON.parse(json)).sort(compareBySequence);
    if (JSON.stringify(storedItems) !== JSON.stringify(items)) setItems(storedItems);
  }

  async function addItem(fields) {
    // The stored counter keeps the sequence increasing if the device clock moves backwards.
    const sequenceNumber = Math.max(Number(await storage.getItem(sequenceKey)) + 1, Date.now());
    await storage.setItem(sequenceKey, String(sequenceNumber));
    return writeItem({
      formatVersion: FORMAT_VERSION,
      createdAt: new Date().toISOString(),
      state: 'pending',
      tries: 0,
      sequenceNumber,
      ...fields,
    });
  }

  async function updateItem(clientId, changes) {
    const json = await storage.getItem(itemKeyPrefix + clientId);
    if (json) await writeItem({ ...JSON.parse(json), ...changes });
    else setItems(getOtherItems(clientId));
  }

  async function removeItem(clientId) {
    await storage.removeItem(itemKeyPrefix + clientId);
    setItems(getOtherItems(clientId));
  }

  return {
    getItems: () => items,
    reloadItems: () => runExclusive(reloadItems),
    addItem: (fields) => runExclusive(() => addItem(fields)),
    updateItem: (clientId, changes) => runExclusive(() => updateItem(clientId, changes)),
    removeItem: (clientId) => runExclusive(() => removeItem(clientId)),
  };
}
