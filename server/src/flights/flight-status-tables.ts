import type { FlightStatus } from '@rightaway/contract';

export interface FlightStatusTables {
  flight_status_changes: {
    service_id: string;
    recorded_at: Date;
    status: FlightStatus;
    /** Null unless the estimate differs from the scheduled time. */
    expected_at: Date | null;
    terminal: string | null;
    gate: string | null;
  };
}
