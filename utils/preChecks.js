import { groupBy } from '../rules/collections';

/** In display order. */
export const POST_CHECK_STATES = {
  issues: { label: 'Issues', tone: 'danger', icon: 'alert-circle-outline' },
  not_done: { label: 'Not done', tone: 'caution', icon: 'time-outline' },
  done: { label: 'Done', tone: 'good', icon: 'checkmark-circle-outline' },
  no_checklist: { label: 'No checklist', tone: 'neutral', icon: 'remove-circle-outline' },
};

function getPostCheckState(post, checks) {
  if (checks.some((check) => check.unresolvedCount > 0)) return 'issues';
  if (checks.length > 0) return 'done';
  return post.hasChecklist ? 'not_done' : 'no_checklist';
}

/** Each post of an eventPreChecksQuery response with its `checks` and `state`, in display order. */
export function listPostChecks({ items, posts }) {
  const checksByPost = groupBy(items, (check) => check.postId);
  const rows = posts.map((post) => {
    const checks = checksByPost.get(post.postId) ?? [];
    return { ...post, id: post.postId, checks, state: getPostCheckState(post, checks) };
  });
  const rowsByState = groupBy(rows, (row) => row.state);
  return Object.keys(POST_CHECK_STATES).flatMap((state) => rowsByState.get(state) ?? []);
}
