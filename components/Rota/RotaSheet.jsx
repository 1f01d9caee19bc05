import { TeamSheet } from '../Events';
import { AssignSheet, ReplaceSheet } from './AssignSheets';
import { FillSheet } from './FillSheet';
import { DiscardSheet, SaveSheet } from './SaveSheets';
import { MoveSheet, NewSlotsSheet, RetimeSheet } from './SlotFormSheets';
import { UnseenSheet } from './UnseenSheet';

const SHEET_COMPONENTS = {
  add: NewSlotsSheet,
  assign: AssignSheet,
  discard: DiscardSheet,
  fill: FillSheet,
  move: MoveSheet,
  replace: ReplaceSheet,
  retime: RetimeSheet,
  save: SaveSheet,
  team: TeamSheet,
  unseen: UnseenSheet,
};

/** Renders the sheet called `sheet.name`. The other fields of `sheet` are passed to it as props. */
export function RotaSheet({ sheet: { name, ...sheetProps }, rotaState, ...props }) {
  const SheetComponent = SHEET_COMPONENTS[name];
  return <SheetComponent rotaState={rotaState} rota={rotaState.rota} {...sheetProps} {...props} />;
}
