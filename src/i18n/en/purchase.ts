export const purchase = {
  plus: 'Plus',
  headings: {
    offer: { title: 'Yours for good', subtitle: 'One purchase. No subscription.' },
    purchased: { title: 'Welcome to Plus', subtitle: 'Thank you. It’s yours for good.' },
    restored: { title: 'Welcome back', subtitle: 'Your purchase has been restored.' },
    alreadyOwned: { title: 'You already have Plus', subtitle: 'There is nothing more to pay.' },
  },
  benefits: {
    sessions: { title: 'Unlimited custom sessions', detail: 'Shape as many as you like.' },
    music: { title: 'Your own music', detail: 'Play any track under a session.' },
  },
  staysFree: 'Your voice note and all eight sequences stay free.',
  loadingPrice: 'Checking the price…',
  buy: 'Buy once · {{price}}',
  purchasing: 'Waiting for the store…',
  restore: 'Restore purchase',
  restoring: 'Looking for your purchase…',
  continue: 'Continue',
  unlocked: 'Plus is unlocked. Thank you!',
  notices: {
    pending: {
      title: 'Payment pending',
      detail: 'You can leave this screen. Plus unlocks once the payment is approved.',
    },
    declined: {
      title: 'Payment declined',
      detail: 'You weren’t charged. Check the payment settings of your store account.',
    },
    unavailable: {
      title: 'Store unavailable, try later',
      detail: 'Check your connection and store account.',
    },
    unconfirmed: {
      title: 'The store didn’t confirm',
      detail: 'If you were charged, Plus will unlock by itself. You won’t pay twice.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      detail: 'Bought Plus before? Sign in to the store with the account you used.',
    },
    saveFailed: {
      title: 'Couldn’t save on this phone',
      detail: 'Free up some space and try again.',
    },
    grantFailed: {
      title: 'Your purchase is safe',
      detail: 'Plus couldn’t be saved here. Free up some space, then tap Restore purchase.',
    },
  },
};
