// The sound, torch and vibration switches, and what to do when the torch is refused.
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { PressTarget } from '@/components/ui/PressTarget';
import { TextLink } from '@/components/ui/TextLink';
import { TileGrid } from '@/components/ui/TileGrid';
import { useServices } from '@/src/context/ServicesContext';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { radius, spacing, touchTarget } from '@/src/ui/tokens';

import type { OptionControlProps } from './OptionControls';

export function OutputToggles({ options, onChange }: OptionControlProps): ReactElement {
  const { torch, openSystemSettings } = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const hasTorch = torch.isAvailable();

  async function switchTorch(isTorchOn: boolean): Promise<void> {
    const isDenied = isTorchOn && !(await torch.requestPermission().catch(() => false));
    setIsCameraDenied(isDenied);
    if (!isDenied) onChange({ isTorchOn });
  }

  return (
    <>
      {isCameraDenied && (
        <Notice
          title="The torch needs the camera"
          message="Topside takes no pictures. The beat works without it."
          isAnnounced
        >
          <TextLink label="Allow the camera in settings" onPress={openSystemSettings} />
        </Notice>
      )}
      <TileGrid columnCount={hasTorch ? 3 : 2}>
        <OutputToggle
          label="Sound"
          icon={options.isSoundOn ? 'volume-high' : 'volume-mute-outline'}
          isOn={options.isSoundOn}
          onChange={(isSoundOn) => onChange({ isSoundOn })}
        />
        {hasTorch && (
          <OutputToggle
            label="Torch"
            icon={options.isTorchOn ? 'flashlight' : 'flashlight-outline'}
            isOn={options.isTorchOn}
            onChange={switchTorch}
          />
        )}
        <OutputToggle
          label="Vibrate"
          icon={options.isVibrationOn ? 'phone-portrait' : 'phone-portrait-outline'}
          isOn={options.isVibrationOn}
          onChange={(isVibrationOn) => onChange({ isVibrationOn })}
        />
      </TileGrid>
    </>
  );
}

interface OutputToggleProps {
  label: string;
  icon: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function OutputToggle({ label, icon, isOn, onChange }: OutputToggleProps): ReactElement {
  const styles = useStyles();
  const color = isOn ? 'primary' : 'text';
  return (
    <PressTarget
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={label}
      onPress={() => onChange(!isOn)}
      style={[styles.toggle, isOn && styles.activeToggle]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="label" color={color} isCentered maxFontSizeMultiplier={1.5}>
        {label} {isOn ? 'on' : 'off'}
      </AppText>
    </PressTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  toggle: {
    flexGrow: 1,
    minHeight: touchTarget.emergency,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.surface,
  },
  activeToggle: { borderColor: palette.primary.text, backgroundColor: palette.primary.tint },
}));
