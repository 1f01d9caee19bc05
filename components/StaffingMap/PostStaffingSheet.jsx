import { getAssignmentKey } from '../../rules/attendance';
import { isPresent } from '../../rules/coverage';
import { describeCoverage, describePost } from '../../utils/coverage';
import { Notice, Panel, Sheet, StyledText } from '../common';
import { BoardRow } from '../LiveBoard';

export function PostStaffingSheet({ post, rows, now, onPressRow, onClose }) {
  const { tone, label } = describeCoverage(post.coverage);
  const { dueGroups = [], neededCount = 0 } = post.coverage ?? {};
  const postRows = rows.filter((row) => row.postId === post.id && !row.removed);
  const dueRows = postRows.filter((row) =>
    dueGroups.some(({ shiftId }) => shiftId === row.shiftId),
  );
  const sections = [
    ['Not arrived', dueRows.filter((row) => row.status === 'expected')],
    ['In position', dueRows.filter(isPresent)],
    ['No longer on post', dueRows.filter((row) => !isPresent(row) && row.status !== 'expected')],
    ['Earlier and later shifts', postRows.filter((row) => !dueRows.includes(row))],
  ].filter(([, sectionRows]) => sectionRows.length > 0);

  function openRow(row) {
    onClose();
    onPressRow(row);
  }

  return (
    <Sheet title={post.name} subtitle={describePost(post)} onClose={onClose}>
      <Notice tone={tone} icon="people" title={label} />
      {sections.map(([title, sectionRows]) => (
        <Panel key={title} title={title} isList>
          {sectionRows.map((row) => (
            <BoardRow
              key={getAssignmentKey(row)}
              row={row}
              now={now}
              onPressRow={onPressRow && openRow}
            />
          ))}
        </Panel>
      ))}
      {dueRows.length < neededCount && (
        <StyledText variant="support" color="second">
          Names are shown only to a team’s own captain and to control.
        </StyledText>
      )}
    </Sheet>
  );
}
