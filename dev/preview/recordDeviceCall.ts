const deviceCalls: { name: string; details: object }[] = [];
Object.assign(window, { deviceCalls });

/** Records what a phone would have done, for the console and for `getDeviceCalls` in tests. */
export function recordDeviceCall(name: string, details: object = {}): void {
  deviceCalls.push({ name, details });
  console.info(`[device] ${name}`, details);
}
