import { once } from 'node:events';
import { connect } from 'node:net';
import { networkInterfaces } from 'node:os';

/** Container bridges, virtual machines and VPNs, which a phone cannot reach. */
const VIRTUAL_INTERFACE_NAME =
  /^(docker|br-|bridge|veth|virbr|vbox|vmnet|u?tun|tap|wg|tailscale)/;

/** Whether a process accepts connections on `port` of either loopback address. */
export async function isPortInUse(port: number): Promise<boolean> {
  const sockets = ['127.0.0.1', '::1'].map((host) => connect(port, host));
  const results = await Promise.allSettled(
    sockets.map((socket) =>
      once(socket, 'connect').finally(() => socket.destroy())
    )
  );
  return results.some(({ status }) => status === 'fulfilled');
}

/** Returns this machine's IPv4 address on the local network. */
export function getLanAddress(interfaces = networkInterfaces()): string {
  const lanInterface = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (lanInterface === undefined) {
    throw new Error(
      '--lan found no local network address. Connect to a network, or set REACT_NATIVE_PACKAGER_HOSTNAME.'
    );
  }
  return lanInterface.address;
}
