import { ANSWER_CHIPS } from '../../utils/availability';
import { Segments } from '../common';

const OPTIONS = ['available', 'partial', 'unavailable'].map((state) => ({
  value: state,
  label: ANSWER_CHIPS[state].label,
}));

export function AnswerSegments(props) {
  return <Segments options={OPTIONS} {...props} />;
}
