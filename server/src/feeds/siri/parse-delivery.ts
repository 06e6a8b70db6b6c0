import { XMLParser } from 'fast-xml-parser';
import { err, fromThrowable, ok } from 'neverthrow';

import { ApiError, type ApiResult } from '../../api-error';
import type { FeedResponse } from '../adapter.types';
import { checkResponseStatus, validateResponseBody } from '../parse-response';
import {
  type SiriDocument,
  siriDocumentSchema,
  type SiriJourney,
} from './schemas';

type SiriRows = (SiriJourney | 'malformed')[];

/** Four times the size of a full board. Parsing blocks the event loop. */
const MAX_XML_LENGTH = 1_000_000;
const DECLARATION_PATTERN = /<!(DOCTYPE|ENTITY)/i;
const QUOTA_ERROR_PATTERN = /usage limits|AllowedResourceUsageExceededError/i;

const xmlParser = new XMLParser({
  removeNSPrefix: true,
  // Stop codes and route numbers can start with a zero.
  parseTagValue: false,
  // Also enables numeric character references, such as &#39;.
  htmlEntities: true,
  isArray: (tagName) => tagName === 'MonitoredStopVisit',
});

function createResponseError(problem: string): ApiError {
  return new ApiError('feed_bad_response', `Provider response ${problem}`);
}

const parseWellFormedXml = fromThrowable(
  // Without validation, a truncated body would parse as a shorter board.
  (xml: string): unknown => xmlParser.parse(xml, true),
  // The parser's error quotes the body, which can hold a key, so it is dropped.
  () => createResponseError('is not valid XML')
);

function parseXml(xml: string): ApiResult<unknown> {
  if (xml.length > MAX_XML_LENGTH) {
    return err(createResponseError(`exceeds ${MAX_XML_LENGTH} characters`));
  }
  return DECLARATION_PATTERN.test(xml)
    ? err(createResponseError('has a document type or entity declaration'))
    : parseWellFormedXml(xml);
}

function extractRows({ Siri }: SiriDocument): ApiResult<SiriRows> {
  const delivery = Siri.ServiceDelivery.StopMonitoringDelivery;
  const isSuccess =
    delivery !== undefined &&
    [Siri.ServiceDelivery, delivery].every(
      ({ Status, ErrorCondition }) => Status && !ErrorCondition
    );
  return isSuccess
    ? ok(delivery.MonitoredStopVisit)
    : err(createResponseError('has no successful StopMonitoringDelivery'));
}

/** No error holds the provider's `ErrorText`, which repeats the credentials. */
export function parseDelivery(response: FeedResponse): ApiResult<SiriRows> {
  return checkResponseStatus(response)
    .andThen(({ body }) => parseXml(body))
    .andThen((document) => validateResponseBody(document, siriDocumentSchema))
    .andThen(extractRows)
    .mapErr((error) =>
      QUOTA_ERROR_PATTERN.test(response.body)
        ? new ApiError('feed_quota_exceeded', 'Provider quota is exhausted')
        : error
    );
}
