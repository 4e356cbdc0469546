import { millisecondsInMinute } from 'date-fns/constants';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { getDateInZone } from './dates';

export interface Clock {
  nowMs: number;
  timeZone: string;
  todayDate: string;
}

interface ClockState extends Clock {
  /** An effect that lists this value as a dependency runs again on each return to the foreground. */
  foregroundCount: number;
}

export function readClock(): Clock {
  // Hermes keeps the time zone that the process started in, so the zone comes from the OS.
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  const nowMs = Date.now();
  return { nowMs, timeZone, todayDate: getDateInZone(nowMs, timeZone) };
}

export const useClockStore = create<ClockState>()(() => ({ ...readClock(), foregroundCount: 0 }));

export function useTodayDate(): string {
  return useClockStore((state) => state.todayDate);
}

export function useForegroundCount(): number {
  return useClockStore((state) => state.foregroundCount);
}

/** Updates the store at the start of each minute and on foreground. Returns the stop function. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function updateEachMinute(): void {
    useClockStore.setState(readClock());
    const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
    timer = setTimeout(updateEachMinute, delayMs);
  }
  updateEachMinute();

  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    useClockStore.setState((state) => ({
      ...readClock(),
      foregroundCount: state.foregroundCount + 1,
    }));
  });

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
