/** Returns an operating flight's row; `fields` go to the row or its movement. */
export function createFlightRow({
  scheduled = '2026-06-30 06:40Z',
  revised = undefined as string | undefined,
  airport = { iata: 'MAD', name: 'Madrid' } as object,
  gate = undefined as string | undefined,
  ...fields
} = {}) {
  return {
    number: 'BA 456',
    status: 'Expected',
    codeshareStatus: 'IsOperator',
    isCargo: false,
    airline: { name: 'British Airways' },
    movement: {
      airport,
      scheduledTime: { utc: scheduled },
      revisedTime: revised && { utc: revised },
      terminal: '5',
      gate,
    },
    ...fields,
  };
}
