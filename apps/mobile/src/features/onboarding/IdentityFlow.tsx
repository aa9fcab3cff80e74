import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { BackInterceptor, DiscardGuard } from '@/ui';

import { CountryStep } from './CountryStep';
import { DetailsStep } from './DetailsStep';
import { PhotoStep } from './PhotoStep';
import type { IdentityDetails, PhotoName } from './queries';
import { SummaryStep } from './SummaryStep';
import { usePhotos } from './usePhotos';

type Step = 'details' | 'country' | PhotoName | 'summary';

const PREVIOUS_STEPS = {
  country: 'details',
  idPhoto: 'details',
  selfie: 'idPhoto',
  summary: 'selfie',
} as const;

/** The steps share one route, so that no personal data travels in route parameters. */
export function IdentityFlow({ previousDetails }: { previousDetails: IdentityDetails | null }) {
  const form = useForm<IdentityDetails>({
    defaultValues: {
      legalName: previousDetails?.legalName ?? '',
      dateOfBirth: previousDetails?.dateOfBirth ?? '',
      country: previousDetails?.country ?? '',
    },
  });
  const { isDirty } = form.formState;
  const { photos, setPhoto } = usePhotos();
  const [step, setStep] = useState<Step>('details');
  const { idPhoto, selfie } = photos;

  function goToFirstIncompleteStep() {
    if (!idPhoto) setStep('idPhoto');
    else setStep(selfie ? 'summary' : 'selfie');
  }

  if (step === 'details') {
    return (
      <>
        <DetailsStep
          form={form}
          onChooseCountry={() => setStep('country')}
          onContinue={goToFirstIncompleteStep}
        />
        <DiscardGuard hasChanges={isDirty || idPhoto !== null} />
      </>
    );
  }

  return (
    <>
      {step === 'country' && (
        <CountryStep
          selectedCode={form.getValues('country')}
          onSelect={(code) => {
            form.setValue('country', code, { shouldDirty: true });
            form.clearErrors('country');
            setStep('details');
          }}
        />
      )}
      {(step === 'idPhoto' || step === 'selfie') && (
        <PhotoStep
          key={step}
          name={step}
          uri={photos[step]}
          onChange={(uri) => setPhoto(step, uri)}
          onContinue={goToFirstIncompleteStep}
        />
      )}
      {step === 'summary' && !!idPhoto && !!selfie && (
        <SummaryStep
          identity={{ ...form.getValues(), idPhoto, selfie }}
          onEditDetails={() => setStep('details')}
          onRetake={(name) => {
            setPhoto(name, null);
            setStep(name);
          }}
        />
      )}
      <BackInterceptor onBack={() => setStep(PREVIOUS_STEPS[step])} />
    </>
  );
}
