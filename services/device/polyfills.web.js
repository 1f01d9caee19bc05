// Browsers implement the Intl APIs that polyfills.js adds to Hermes.
