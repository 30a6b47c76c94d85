/**
 * The native side of react-native-audio-api, with patches/ applied. The library's own JavaScript
 * runs on top of it, so import this module before anything that imports the library.
 */
import { NativeModules } from 'react-native';

import { flushPromises } from '../../support/flushPromises';
import { FakeContext } from './FakeContext';
import { FakeEventRegistry } from './FakeEventRegistry';
import { FakeNotification, type NotificationOptions } from './FakeNotification';
import { FakeRecorder } from './FakeRecorder';

/** The library keeps the registry from its import, so one instance serves every test. */
const events = new FakeEventRegistry();

export class FakeAudioLibrary {
  readonly events = events;
  readonly contexts: FakeContext[] = [];
  readonly recorders: FakeRecorder[] = [];
  readonly notification = new FakeNotification();
  /** By absolute path. Any other file is missing. */
  readonly fileDurationsSec = new Map<string, number>();
  /** The asynchronous calls, in order of completion. */
  readonly completedCalls: string[] = [];
  /** These calls reject. */
  readonly failingCalls = new Set<string>();
  /** These calls take longer, so a later call on another native thread overtakes them. */
  readonly slowCalls = new Set<string>();
  session = { category: 'playback', mode: 'default', options: [] as string[] };
  isSessionActive = false;
  /** Android's audio focus. On iOS, interruptions reach JavaScript only while it is set. */
  focusType: string | null = null;
  recordingPermission = 'Undetermined';
  hasInputDevice = true;
  private pendingCallCount = 0;

  async runOnNativeThread(callName: string) {
    const turnCount = this.slowCalls.has(callName) ? 10 : 1;
    this.pendingCallCount += 1;
    for (let turnIndex = 0; turnIndex < turnCount; turnIndex += 1) await flushPromises();
    this.pendingCallCount -= 1;
    if (this.failingCalls.has(callName)) throw new Error(`${callName} failed`);
    this.completedCalls.push(callName);
  }

  /** Resolves once no call is pending and none follows. */
  async waitUntilIdle() {
    do await flushPromises();
    while (this.pendingCallCount > 0);
  }

  getLastContext() {
    const context = this.contexts.at(-1);
    if (!context) throw new Error('No AudioContext has been created');
    return context;
  }

  getLastRecorder() {
    const recorder = this.recorders.at(-1);
    if (!recorder) throw new Error('No AudioRecorder has been created');
    return recorder;
  }

  emitInterruption(type: 'began' | 'ended') {
    if (this.focusType) events.broadcastEvent('interruption', { type, shouldResume: false });
  }
}

let library = new FakeAudioLibrary();

/** Returns the native state of a newly launched app. */
export function resetAudioLibrary() {
  events.handlers.clear();
  library = new FakeAudioLibrary();
  return library;
}

function appendItem<Item>(items: Item[], item: Item) {
  items.push(item);
  return item;
}

/** AudioAPIModuleInstaller.h. */
const jsiBindings = {
  AudioEventEmitter: events,
  createAudioContext: (sampleRate: number) =>
    appendItem(library.contexts, new FakeContext(library, sampleRate)),
  createAudioRecorder: () => appendItem(library.recorders, new FakeRecorder(library)),
  createAudioBuffer: (numberOfChannels: number, length: number) => ({
    numberOfChannels,
    length,
    copyToChannel: () => undefined,
  }),
};

NativeModules.AudioAPIModule = {
  install: () => Object.assign(globalThis, jsiBindings),
  setAudioSessionOptions(category: string, mode: string, options: string[]) {
    library.session = { category, mode, options };
  },
  observeAudioInterruptions(focusType: string, isEnabled: boolean) {
    library.focusType = isEnabled ? focusType : null;
  },
  async setAudioSessionActivity(isActive: boolean) {
    await library.runOnNativeThread(isActive ? 'session.activate' : 'session.deactivate');
    library.isSessionActive = isActive;
    // iOS stops a running recorder when the session is deactivated.
    for (const recorder of library.recorders) recorder.isRunning &&= isActive;
  },
  checkRecordingPermissions: () => Promise.resolve(library.recordingPermission),
  async requestRecordingPermissions() {
    await library.runOnNativeThread('permission.request');
    return library.recordingPermission;
  },
  async showNotification(_type: string, _key: string, options: NotificationOptions) {
    await library.runOnNativeThread('notification.show');
    return library.notification.show(options);
  },
  async hideNotification() {
    await library.runOnNativeThread('notification.hide');
    return library.notification.hide();
  },
};
