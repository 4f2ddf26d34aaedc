/** A vendor walks a unit only as its inspector. */
export function canWalkUnit(task, role) {
  return role !== 'vendor' || task.trade === 'inspection';
}

/** Returns the params of the Walk route. */
export function getWalkParams(task) {
  return {
    turnId: task.turn_id,
    unitNumber: task.unit_number,
    floorPlan: task.floor_plan,
    propertyId: task.property_id,
  };
}
