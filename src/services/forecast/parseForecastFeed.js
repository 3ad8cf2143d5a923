import { descending } from 'd3-array';
import { ValidationError } from 'yup';
import { parseForecastIssue } from '../../domain/forecast/forecastIssue';
import { createTimeSlicer } from '../../utils/scheduling';
import { ParseError } from '../sourceErrors';

// The stored issues are one AsyncStorage value, which Android cannot read back above 2 MB.
export const MAX_FEED_BYTES = 1024 * 1024;
const MAX_STORED_ISSUE_COUNT = 52;

function parseIssueAtIndex(json, index) {
  try {
    return parseForecastIssue(json);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new ParseError(`Forecast issue at index ${index}: ${error.message}`, { cause: error });
  }
}

/**
 * Validates a `feed`, which is an array of issues, `{ issues }` or one issue, and resolves to `{ issues }`,
 * newest first. One invalid issue rejects the feed, so that a week is never silently missing.
 */
export async function parseForecastFeed(feed) {
  const yieldIfDue = createTimeSlicer();
  const issuesById = new Map();
  for (const [index, json] of [feed?.issues ?? feed].flat().entries()) {
    const issue = parseIssueAtIndex(json, index);
    if (issuesById.has(issue.id)) throw new ParseError(`Forecast issue id "${issue.id}" occurs twice`);
    issuesById.set(issue.id, issue);
    await yieldIfDue();
  }
  const issues = [...issuesById.values()].sort((first, second) => descending(first.weekOf, second.weekOf));
  return { issues: issues.slice(0, MAX_STORED_ISSUE_COUNT) };
}
