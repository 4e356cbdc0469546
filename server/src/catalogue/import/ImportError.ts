import { OperatorError } from '../../errors.ts';

export class ImportError extends OperatorError {
  constructor(problems: string[]) {
    super([...problems, 'Nothing was imported.'].join('\n'));
  }
}
