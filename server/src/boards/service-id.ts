import { locationIdSchema } from '@rightaway/contract';

export interface ServiceIdParts {
  readonly locationId: string;
  /** Identifies one row of the location's board across polls. */
  readonly rowKey: string;
}

/** The row key is base64url, so that the id needs no escaping in a link. */
export function createServiceId(locationId: string, rowKey: string): string {
  return `${locationId}~${Buffer.from(rowKey).toString('base64url')}`;
}

/** Returns undefined unless {@link createServiceId} can produce `serviceId`. */
export function parseServiceId(serviceId: string): ServiceIdParts | undefined {
  const [locationId = '', encodedRowKey = ''] = serviceId.split('~');
  const rowKey = Buffer.from(encodedRowKey, 'base64url').toString();
  return locationIdSchema.safeParse(locationId).success &&
    createServiceId(locationId, rowKey) === serviceId
    ? { locationId, rowKey }
    : undefined;
}
