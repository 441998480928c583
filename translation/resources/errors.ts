export const errors = {
  saveFailed: 'Could not save',
  deleteFailed: 'Could not delete',
  openFailed: 'Could not open it',
  pdfFailed: 'Could not create the PDF',
  loadFailed: 'Could not load this',
  unexpected: 'Something went wrong. Everything you saved before is safe. Please try again.',
  storageFull: 'Your phone is out of space. Everything you saved before is safe. Free up some space and try again.',
  crash: {
    title: 'Something went wrong',
    message: 'Your saved orders are safe. Try again to carry on.',
  },
  databaseFailed: {
    title: 'Could not open your data',
    message: 'Nothing was changed or deleted. Check that your phone has free space, then try again.',
  },
  databaseNewer: {
    title: 'Update Orderleaf',
    message: 'Your data was saved by a newer version of the app. Update Orderleaf to open it. Nothing was changed.',
  },
  notFound: {
    title: "This page doesn't exist",
    message: 'It may have been deleted, or the link is wrong.',
    action: 'Go to orders',
  },
};
