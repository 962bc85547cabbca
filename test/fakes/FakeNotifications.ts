/** A test sets `permission` and `permissionAnswer`, and calls `tapNotification` and `replaceToken`. */
export class FakeNotifications {
  permission = 'requestable';
  permissionAnswer = 'granted';
  token = { platform: 'android', value: 'token-1' };
  /** The tap that starts the app. */
  launchTap = null;
  channels = [];
  scheduled = [];
  tapListeners = new Set();
  tokenListeners = new Set();

  openSettings = jest.fn(async () => {});
  revokeToken = jest.fn(async () => {});
  setPushHandler = jest.fn();
  requestPermission = jest.fn(async () => (this.permission = this.permissionAnswer));

  async getPermission() {
    return this.permission;
  }

  async setChannels(channels) {
    this.channels = channels;
  }

  async setScheduled(localNotifications) {
    this.scheduled = localNotifications;
  }

  watchToken(listener) {
    this.tokenListeners.add(listener);
    listener(this.token);
    return () => this.tokenListeners.delete(listener);
  }

  watchTaps(listener) {
    this.tapListeners.add(listener);
    if (this.launchTap) listener(this.launchTap);
    this.launchTap = null;
    return () => this.tapListeners.delete(listener);
  }

  tapNotification(data) {
    this.tapListeners.forEach((listener) => listener(data));
  }

  replaceToken(value) {
    this.token = { ...this.token, value };
    this.tokenListeners.forEach((listener) => listener(this.token));
  }
}
