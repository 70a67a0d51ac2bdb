export { FieldsScreen as default } from '../components/fields/FieldsScreen';
