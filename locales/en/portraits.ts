export const portraits = {
  title: 'Portrait',
  circleTitle: 'Your portrait here',
  on: 'Shown beside your name',
  off: 'Add a face to your name',
  inCircle:
    'The members of {{name}} see your portrait in the app. From the next issue on, it prints beside your name where there is room.',
  inAllCircles:
    'One portrait for all your papers below. Their members see it in the app. From the next issue on, it prints beside your name where there is room.',
  papers: 'Or choose one for each paper',
  withPortrait: 'With portrait',
  withoutPortrait: 'No portrait',
  choose: 'Choose a photo',
  take: 'Take a photo',
  permissionDenied: 'Inkfold isn’t allowed to use the camera. Choose a photo you already have.',
  saved: 'Portrait saved',
  hint: 'If you replace or remove a portrait, or leave the paper, it also goes from back issues and their PDFs. Copies that were already printed, saved or emailed stay as they are.',
  remove: 'Remove portrait',
  removeTitle: 'Remove your portrait?',
  removeMemberTitle: 'Remove the portrait of {{name}}?',
  removeMessage: 'It also goes from back issues and their PDFs.',
  removeConfirm: 'Remove',
  removed: 'Portrait removed',
  noCircles: {
    title: 'No paper yet',
    message: 'Once you have created or joined a paper, you can add your portrait to it here.',
  },
};
