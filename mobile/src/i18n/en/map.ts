export const map = {
  courier: 'Map with the driver’s position',
  courierWithoutMap: 'The driver’s position. The map hasn’t loaded.',
  positionAge: 'Position updated {{age}}',
  pin: 'Map pin',
  pinHint: 'Optional. Helps the driver find the door',
  removePin: 'Remove pin',
  pickerHint: 'Move the map until the pin is on the door',
  pickerWithoutMap: 'The map hasn’t loaded. The address works without a pin.',
  useSpot: 'Use this spot',
  backToAddress: 'Back to the address',
};
