// A browser makes room for its keyboard itself, so the web loads no library for it.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView } from 'react-native';
