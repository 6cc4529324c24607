export const photoPicker = {};
