export const onboarding = {
  title: 'Verify your identity',
  progress: 'Step {{step}} of {{total}}',
  resubmit: 'Try again',
  start: {
    message: 'We check who you are before you move money. It takes about two minutes.',
    privacy: 'Your photos are used only for this check, and are erased if you delete your account.',
    action: 'Get started',
    later: 'Not now',
  },
  details: {
    name: 'Your details',
    summary: 'Legal name, date of birth and country',
    title: 'About you',
    message: 'Enter your details exactly as they appear on your ID.',
    legalName: 'Legal name',
    legalNamePlaceholder: 'First and last names',
    nameRequired: 'Enter your name as it appears on your ID.',
    dateOfBirth: 'Date of birth',
    dateHint: 'You must be 18 or older.',
    dateRequired: 'Choose your date of birth.',
    country: 'Country of residence',
    countryRequired: 'Choose the country where you live.',
  },
  country: {
    placeholder: 'Choose a country',
    search: 'Search countries',
    noMatches: 'No country matches “{{text}}”.',
  },
  idPhoto: {
    name: 'Photo of your ID',
    summary: 'Passport, driving licence or ID card',
    title: 'Photograph your ID',
    message: 'Fit the side with your picture inside the frame.',
    check: 'All four corners show, and the text is easy to read.',
    retake: 'Retake the photo of your ID',
  },
  selfie: {
    name: 'Selfie',
    summary: 'So we know the ID is yours',
    title: 'Take a selfie',
    message: 'Face the light, without a hat or sunglasses.',
    check: 'Your whole face shows, and it’s in focus.',
    retake: 'Retake your selfie',
  },
  photo: {
    take: 'Take photo',
    checkTitle: 'Is it clear?',
    use: 'Use this photo',
    retake: 'Retake',
    failed: 'We couldn’t take the photo. Try again.',
  },
  camera: {
    denied: {
      title: 'Dito needs your camera',
      message: 'Allow camera access in Settings to photograph your ID and take a selfie.',
      action: 'Open Settings',
    },
    failed: {
      title: 'The camera didn’t start',
      message: 'Close any other app that’s using it, then try again.',
      action: 'Try again',
    },
  },
  summary: {
    title: 'Check and submit',
    message: 'You can’t change these once you’re verified.',
    country: 'Country',
    submit: 'Submit',
  },
  status: {
    pending: {
      title: 'Checking your details',
      message: 'This usually takes under a minute. You can leave, and we’ll let you know.',
    },
    inReview: {
      title: 'We’re taking a closer look',
      message: 'Someone on our team is reviewing your details. We’ll tell you when it’s done.',
    },
    verified: {
      title: 'You’re verified',
      message: 'Add funds to start sending, exchanging and saving.',
    },
    rejected: {
      title: 'We couldn’t verify you',
      message: 'Check your details and take new photos.',
    },
  },
} as const;
