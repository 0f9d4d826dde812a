import path from 'node:path';

export function resolveFileArgument(fileArgument) {
  // npm runs scripts in the package directory and sets INIT_CWD to the directory of the caller.
  return path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
}
