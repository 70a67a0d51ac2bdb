import { MAX_UNIQUE_NAME_LENGTH } from '../../constants/limits';
import { createNameSchema } from '../validation';

export const fieldNameSchema = createNameSchema(MAX_UNIQUE_NAME_LENGTH);
