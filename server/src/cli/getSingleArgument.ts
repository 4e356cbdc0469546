import { OperatorError } from '../errors.ts';

export function getSingleArgument(usage: string): string {
  const [argument, ...extraArguments] = process.argv.slice(2);
  if (!argument || argument.startsWith('-') || extraArguments.length > 0) {
    throw new OperatorError(`Usage: ${usage}`);
  }
  return argument;
}
