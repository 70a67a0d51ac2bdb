import { createContacts } from '../datasets/createContacts';
import type { Scenario } from './scenario';

export const contactScenarios: Record<string, Scenario> = {
  'contacts-denied': {
    configureFakes({ contactsProvider }) {
      contactsProvider.promptResult = 'denied';
    },
  },
  'contacts-limited': {
    configureFakes({ contactsProvider }) {
      contactsProvider.promptResult = 'limited';
    },
  },
  'contacts-empty': {
    configureFakes({ contactsProvider }) {
      contactsProvider.contacts = [];
      contactsProvider.pickedContactId = null;
    },
  },
  'contacts-large': {
    configureFakes({ contactsProvider }) {
      contactsProvider.contacts = createContacts(5000);
    },
  },
  'contacts-error': {
    configureFakes({ contactsProvider }) {
      contactsProvider.listContacts = () => Promise.reject(new Error('Injected read failure'));
    },
  },
};
