import type { ReactNode } from 'react';
import { ChoiceRow, Section, StatusRow } from '@/components/settings/SettingRows';
import { StorageSection } from '@/components/settings/StorageSection';
import { Label } from '@/components/shared/Label';
import { Screen } from '@/components/shared/Screen';
import { ScrollingBody } from '@/components/shared/ScrollingBody';
import { ShareErrorLogButton } from '@/components/shared/ShareErrorLogButton';
import { SystemSettingsButton } from '@/components/shared/SystemSettingsButton';
import { VisitField } from '@/components/visit/VisitField';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { usePermissionList } from '@/hooks/settings/usePermissionList';
import { useObservable } from '@/hooks/shared/useObservable';
import { formatCoordinates } from '@/rules/location/coordinates';
import { DEFAULT_FIELDS } from '@/rules/visit/defaults';
import { fieldProblem, tidyField } from '@/rules/visit/visitFields';
import type { ScreenProps } from '@/types/navigation.types';
import type { InspectorProfile } from '@/types/profile.types';

const FORMATS = [
  ['decimal', 'Decimal'],
  ['dms', 'DMS'],
] as const;
const EXAMPLE_POINT = { lat: 18.5204, lon: 73.8567 };

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const store = useServices().profile;
  const profile = useObservable(store);
  const permissions = usePermissionList();
  const { attempt } = useNotices();
  const change = (changes: Partial<InspectorProfile>): void =>
    void attempt('save the setting', () => store.change(changes));

  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <ScrollingBody>
        <Section title="Defaults for new visits">
          {DEFAULT_FIELDS.map(([key, name]) => (
            <VisitField
              key={key}
              name={name}
              isRequired={false}
              value={profile[key]}
              problem={profile[key] === '' ? null : fieldProblem(name, profile[key])}
              onChangeText={(text) => change({ [key]: text, defaultsFrom: undefined })}
              onBlur={() => change({ [key]: tidyField(name, profile[key]) })}
            />
          ))}
        </Section>
        <Section title="Stamp on new photos">
          <ChoiceRow
            role="switch"
            label="Map thumbnail"
            isOn={profile.showMap}
            onPress={() => change({ showMap: !profile.showMap })}
          />
          <ChoiceRow
            role="switch"
            label="Online address lookup"
            note="Sends coordinates to the phone's address service. Nothing else leaves the phone."
            isOn={profile.onlineLookup}
            onPress={() => change({ onlineLookup: !profile.onlineLookup })}
          />
        </Section>
        <Section title="Coordinate format">
          {FORMATS.map(([coordFormat, label]) => (
            <ChoiceRow
              key={coordFormat}
              role="radio"
              label={label}
              note={formatCoordinates(EXAMPLE_POINT, coordFormat)}
              isOn={profile.coordFormat === coordFormat}
              onPress={() => change({ coordFormat })}
            />
          ))}
        </Section>
        <StorageSection />
        <Section title="Permissions">
          {permissions.map((permission) => (
            <StatusRow key={permission.name} testID={`permission-${permission.name}`} {...permission} />
          ))}
          <SystemSettingsButton />
        </Section>
        <Section title="Errors">
          <Label size={13} color="muted">
            The log says what failed and when. It holds no names, loan details or places.
          </Label>
          <ShareErrorLogButton />
        </Section>
      </ScrollingBody>
    </Screen>
  );
}
