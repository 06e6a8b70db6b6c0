import { XMLParser } from 'fast-xml-parser';
import { describe, expect, it } from 'vitest';

import {
  createDelivery,
  createSiriHarness,
  createSiriResponse,
  createVisit,
  SETTINGS,
} from './testing/siri-fixtures';

const siri = createSiriHarness();
const visit = createVisit({ AimedDepartureTime: '15:30:00' });

describe('the request', () => {
  it('asks for two hours at the stop, with Basic authentication', async () => {
    await siri.fetchBoard(createDelivery());
    expect(siri.requests).toMatchObject([
      {
        method: 'POST',
        url: SETTINGS.url,
        headers: { Authorization: `Basic ${btoa('app-id:secret-key')}` },
        body: expect.stringContaining(
          '<PreviewInterval>PT120M</PreviewInterval><MonitoringRef>0100BRP90310<'
        ),
      },
    ]);
  });

  it('has no Authorization header without a password', async () => {
    const harness = createSiriHarness(undefined, { password: undefined });
    await harness.fetchBoard(createDelivery());
    expect(harness.requests[0].headers).not.toHaveProperty('Authorization');
  });

  it('keeps markup in a setting as text', async () => {
    const username = `</RequestorRef><a b="c">&amp;]]>'`;
    const harness = createSiriHarness(undefined, { username });
    await harness.fetchBoard(createDelivery());
    const { Siri } = new XMLParser().parse(harness.requests[0].body, true);
    expect(Siri.ServiceRequest.RequestorRef).toBe(username);
  });
});

describe('the response', () => {
  it('is an empty board when a delivery has no visits', async () => {
    expect(await siri.fetchBoard(createDelivery())).toMatchObject({
      departures: [],
      windowMinutes: 120,
    });
  });

  it('is an error when a 403 has no visits', async () => {
    const error = await siri.fetchError({ ...createDelivery(), status: 403 });
    expect(error.code).toBe('feed_bad_response');
  });

  it('is read with a byte order mark, prefixes, attributes and references', async () => {
    const xml = createDelivery(visit)
      .body.replace(
        '>Harbourside',
        ' xml:lang="en">King&#39;s\n Caf&#xE9; &amp; Pier'
      )
      .replace('>8<', '>007<')
      .replace(/<(\/?)/g, '<$1s:');
    const { departures } = await siri.fetchBoard({
      status: 200,
      body: `\ufeff<?xml version="1.0"?>${xml}`,
    });
    expect(departures).toMatchObject([
      { route: '007', destination: "King's Café & Pier" },
    ]);
  });

  it.each([
    [
      'an internal entity',
      '<!DOCTYPE Siri [<!ENTITY a "x"><!ENTITY b "&a;&a;">]>',
    ],
    ['an external entity', '<!DOCTYPE Siri [<!ENTITY b SYSTEM "entity.txt">]>'],
    ['an external subset', '<!DOCTYPE Siri SYSTEM "siri.dtd">'],
  ])('is refused when it declares %s', async (_, declaration) => {
    const body =
      declaration + createDelivery(visit).body.replace('Harbourside', '&b;');
    expect(await siri.fetchError({ status: 200, body })).toMatchObject({
      code: 'feed_bad_response',
      message: expect.stringContaining('entity declaration'),
    });
  });

  it.each([
    ['empty', ''],
    ['HTML', '<html><body>Sign in</body></html>'],
    [
      'truncated after a visit',
      createDelivery(visit).body.split('</StopMonitoringDelivery>')[0],
    ],
    ['without a delivery', createSiriResponse({ Status: true }).body],
    [
      'a failed service delivery',
      createSiriResponse({
        Status: false,
        StopMonitoringDelivery: { Status: true },
      }).body,
    ],
    [
      'a failed stop delivery',
      createSiriResponse({ StopMonitoringDelivery: { Status: false } }).body,
    ],
    [
      'an error condition',
      createSiriResponse({
        StopMonitoringDelivery: { ErrorCondition: { OtherError: '' } },
      }).body,
    ],
    ['only malformed visits', createDelivery({}, createVisit({})).body],
  ])('is an error when a 200 is %s', async (_, body) => {
    const error = await siri.fetchError({ status: 200, body });
    expect(error.code).toBe('feed_bad_response');
  });

  it('is refused above a million characters', async () => {
    const body = createDelivery(visit).body.padEnd(1_000_001);
    const error = await siri.fetchError({ status: 200, body });
    expect(error.message).toContain('exceeds 1000000 characters');
  });

  it('reports an exhausted quota', async () => {
    const ErrorCondition = {
      AccessNotAllowedError: { ErrorText: 'Usage limits are exceeded' },
    };
    const error = await siri.fetchError(
      createSiriResponse({ ErrorCondition }, 403)
    );
    expect(error.code).toBe('feed_quota_exceeded');
  });

  it('has a shorter window when it reaches the visit limit', async () => {
    const visits = Array.from({ length: 150 }, (_, index) =>
      createVisit(
        { AimedDepartureTime: '16:05:00' },
        { PublishedLineName: index }
      )
    );
    const board = await siri.fetchBoard(createDelivery(...visits));
    expect(board.departures).toHaveLength(150);
    expect(board.windowMinutes).toBe(45);
  });

  it('gives a valid board or a feed error after any mutation', async () => {
    const liveVisit = createVisit(
      {
        AimedArrivalTime: '15:24:00',
        ExpectedArrivalTime: '15:26:00',
        AimedDepartureTime: '15:25:00',
        ExpectedDepartureTime: '15:27:00',
        DepartureStatus: 'delayed',
      },
      { Monitored: true, DestinationRef: '0100BRP90311', VehicleRef: '41' }
    );
    expect(await siri.checkMutations(createDelivery(visit, liveVisit))).toEqual(
      ['complete', 'error', 'partial']
    );
  });
});
