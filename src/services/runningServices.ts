/**
 * The services started for each `AppDependencies`. Android unmounts the app when it destroys the
 * activity, and playback must go on. This module has no imports, so Fast Refresh never resets it.
 */
export const RUNNING_SERVICES = new WeakMap<object, unknown>();
