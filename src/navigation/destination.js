/** Returns the screen that a notification or a push opens. Only managers have the turn's screen. */
export function getNotificationDestination({ turn_id: turnId, task_id: taskId }, isManager) {
  if (isManager && turnId) {
    return { name: 'TurnDetail', params: { turnId } };
  }
  if (taskId) {
    return { name: 'Task', params: { taskId } };
  }
  return { name: 'Tabs', params: { screen: turnId ? 'MyWork' : 'Inbox' } };
}
