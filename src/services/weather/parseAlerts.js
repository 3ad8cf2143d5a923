import { sort } from 'd3-array';
import { array, object, string } from 'yup';
import { TIMESTAMP_SCHEMA, validateResponse } from './validateResponse';

const SEVERITIES_ASCENDING = ['Minor', 'Moderate', 'Severe', 'Extreme'];

const ALERT_SCHEMA = object({
  id: string().required(),
  event: string().required(),
  status: string().required(),
  onset: TIMESTAMP_SCHEMA.nullable(),
  ends: TIMESTAMP_SCHEMA.nullable(),
  expires: TIMESTAMP_SCHEMA.nullable(),
  senderName: string().nullable(),
  areaDesc: string().nullable(),
  description: string().nullable(),
  instruction: string().nullable(),
});

const ALERTS_SCHEMA = object({ features: array(object({ properties: ALERT_SCHEMA.required() })).required() });

/** NWS wraps its text at 69 columns, separates paragraphs with a blank line, and labels some "* WHAT...". */
function parseParagraphs(text) {
  return (text ?? '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .map((paragraph) => {
      const match = /^\* ([A-Z][A-Z /]*)(?:\.\.\.|:) ?(.+)$/.exec(paragraph);
      return match ? { heading: match[1], text: match[2] } : { heading: null, text: paragraph };
    });
}

function parseAlert(alert) {
  return {
    id: alert.id,
    event: alert.event,
    severity: alert.severity,
    start: alert.onset ?? null,
    // `ends` is the end of the hazard. `expires` is only the time by which the office will update the message.
    end: alert.ends ?? alert.expires ?? null,
    office: alert.senderName ?? null,
    area: alert.areaDesc ?? null,
    description: parseParagraphs(alert.description),
    instructions: parseParagraphs(alert.instruction),
  };
}

/** Parses `/alerts/active`, most severe first, without test messages and cancellations. */
export function parseAlerts(response) {
  const alerts = validateResponse(ALERTS_SCHEMA, response)
    .features.map((feature) => feature.properties)
    .filter((alert) => alert.status === 'Actual' && alert.messageType !== 'Cancel')
    .map(parseAlert);
  return sort(alerts, (alert) => -SEVERITIES_ASCENDING.indexOf(alert.severity));
}
