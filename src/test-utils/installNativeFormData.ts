// Replaces Node's FormData with React Native's. Import this first: axios reads the global when it loads.
Object.assign(globalThis, {
  FormData: jest.requireActual('react-native/Libraries/Network/FormData')
    .default,
});
