/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}
