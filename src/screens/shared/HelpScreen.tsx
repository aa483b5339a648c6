import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Disclosure } from '@/components/help/Disclosure';
import { HelpVideo } from '@/components/help/HelpVideo';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackHeader } from '@/components/ui/StackHeader';
import { useSupportContact } from '@/hooks/help/useSupportContact';
import type { RootScreenProps } from '@/navigation/routes';
import { zRole } from '@/services/api/generated/zod.gen';
import { getApiUrl } from '@/services/api/httpClient';
import { usePreferencesStore } from '@/stores/usePreferencesStore';

export function HelpScreen({ navigation }: RootScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation('help');
  const support = useSupportContact();
  // Help also opens from Welcome, where there is no role yet.
  const activeRole = usePreferencesStore((state) => state.activeRole);
  const [audience, setAudience] = useState(activeRole ?? 'participant');

  return (
    <ScreenLayout header={<StackHeader title={t('title')} onBack={() => navigation.goBack()} />}>
      <HelpVideo url={getApiUrl('/help/video.mp4')} />
      <ListGroup>
        <Disclosure
          title={t('video.transcriptTitle')}
          paragraphs={t('video.transcript', { returnObjects: true })}
        />
      </ListGroup>

      <SectionLabel label={t('faqTitle')} />
      <SegmentedControl
        role="tab"
        label={t('faqTitle')}
        options={zRole.options.map((role) => ({ value: role, label: t(`audiences.${role}`) }))}
        value={audience}
        onChange={setAudience}
      />
      <ListGroup>
        {t(`faq.${audience}`, { returnObjects: true }).map(({ question, answer }, index) => (
          <Disclosure
            key={question}
            title={question}
            paragraphs={[answer]}
            isInitiallyExpanded={index === 0}
          />
        ))}
      </ListGroup>

      <SectionLabel label={t('support.title')} />
      <ListGroup>
        <ListItem
          icon={Mail}
          title={t('support.contact')}
          subtitle={support.supportEmail}
          onPress={() => support.contactSupport(t('support.subject'))}
        />
      </ListGroup>
      {support.errorMessage !== undefined && <Notice tone="danger" message={support.errorMessage} />}
    </ScreenLayout>
  );
}
