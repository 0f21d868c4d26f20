import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** A phone has no built-in server: the user types its address. */
export const fixedServerUrl = null;

export const canRunHere = true;

export function prepareHost() {
  AppState.addEventListener('change', (state) => focusManager.setFocused(state !== 'background'));
}

export const keepDataOnDevice = () => {};
