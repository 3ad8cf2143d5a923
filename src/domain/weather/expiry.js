/** True when a forecast period or an alert is over at `time`. An alert with a null `end` runs until withdrawn. */
export function hasEnded({ end }, time) {
  return end !== null && Date.parse(end) <= time;
}

export function removeEnded(items, time) {
  return items.filter((item) => !hasEnded(item, time));
}
