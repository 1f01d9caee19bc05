import { useRef, useState } from 'react';

/** Wraps an async `task` for a button. Calls made while it is running are ignored. */
export function useAsyncTask(task) {
  const [state, setState] = useState({ isRunning: false, error: null });
  // A ref, because several taps can arrive before the next render.
  const isRunningRef = useRef(false);

  async function runTask(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await task(...args);
      setState({ isRunning: false, error: null });
    } catch (error) {
      setState({ isRunning: false, error });
    }
    isRunningRef.current = false;
  }

  return { ...state, runTask };
}
