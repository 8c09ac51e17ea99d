/** How many sermons there are, or somewhat more if some were deleted. It reads one row. */
export async function estimateSermonCount(db) {
  const {last} = await db.get('SELECT max(number) AS last FROM sermons');
  return last ?? 0;
}
