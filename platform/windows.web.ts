export function takeOver(onLost: () => void) {
  const channel = new BroadcastChannel('take-over');
  channel.onmessage = onLost;
  channel.postMessage(null);
}

export const takeBack = () => location.reload();
