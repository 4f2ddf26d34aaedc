import { useContext } from 'react';

import PunchChecklist from '../punch/PunchChecklist';
import { RequestedAtContext } from './RequestedAtContext';

export default function TaskCardChecklist({ task }) {
  return <PunchChecklist task={task} requestedAt={useContext(RequestedAtContext)} />;
}
