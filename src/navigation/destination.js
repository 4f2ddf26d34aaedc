import { CommonActions, StackActions } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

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

/**
 * Returns the action that shows a destination from any screen. Another turn or task opens above the current
 * one, because navigating would hand the new params to a screen that may hold a half-written note.
 */
export function createOpenAction({ name, params }, currentRoute) {
  if (name === 'Tabs') {
    return StackActions.popTo(name, params);
  }
  const isOpen = currentRoute.name === name && shallowEqual(currentRoute.params, params);
  return isOpen ? CommonActions.navigate(name, params) : StackActions.push(name, params);
}
