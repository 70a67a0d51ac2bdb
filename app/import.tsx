export { ImportScreen as default } from '../components/contacts/ImportScreen';
