export const photos = {
  kinds: {
    package_photo: 'Package photo',
    label: 'Printed label',
    proof_photo: 'Proof of delivery',
  },
  add: 'Add a package photo',
  change: 'Change the package photo',
  take: 'Take a photo',
  choose: 'Choose from library',
  remove: 'Remove photo',
  uploading: 'Uploading the photo…',
  uploadFailed: 'The photo wasn’t uploaded',
  orderUnaffected: 'Your order was sent',
  cameraDenied: 'Allow the camera',
  cameraDeniedMessage: 'Turn on Camera for Tarish in your phone’s settings.',
};
