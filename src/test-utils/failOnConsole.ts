// The newest react-native-modal and react-native-drawer-layout still use it.
const LIBRARY_WARNING = /^InteractionManager has been deprecated/;

const messages: string[] = [];

function recordMessage(...args: unknown[]): void {
  const message = args.map(String).join(' ');
  if (!LIBRARY_WARNING.test(message)) {
    messages.push(message);
  }
}

// A test that expects a message replaces these with `jest.spyOn`.
console.warn = recordMessage;
console.error = recordMessage;

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${messages.splice(0).join('\n')}`,
    );
  }
});
