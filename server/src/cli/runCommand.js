/** Runs `command`. When it throws, prints the message without a stack trace and sets exit code 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    // A refused connection to a host with several addresses has a code and an empty message.
    console.error(error.message || error.code);
    process.exitCode = 1;
  }
}
