import { DescribedError } from '../../../services/errorMessages';

export class RenumberError extends DescribedError {}
