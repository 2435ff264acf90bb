// The viewfinder. It keeps scanning after a code that it cannot use, and says why.
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/src/context/ServicesContext';
import type { SheetPlan } from '@/src/plans/actionPlan';
import {
  decodePlanPayload,
  PlanPayloadError,
  type PlanPayloadErrorReason,
} from '@/src/plans/planPayload';
import { darkPalette, radius, spacing } from '@/src/ui/tokens';

interface SheetScannerProps {
  isTorchOn: boolean;
  /** Called once. */
  onPlan: (plan: SheetPlan) => void;
  onUnavailable: () => void;
}

const REJECTION_NOTICES: Record<PlanPayloadErrorReason, { title: string; message: string }> = {
  not_a_sheet: {
    title: 'Not a Topside sheet',
    message: 'Look for a sheet with Topside at the top.',
  },
  newer_version: {
    title: 'Update Topside to scan this',
    message: 'The sheet is newer than your app. You can still type it in.',
  },
  invalid_content: {
    title: 'This code cannot be used',
    message: 'It is damaged or altered. Ask for a new sheet, or type it in.',
  },
};

const CORNER_MARKS_PATH =
  'M2 20V9a7 7 0 0 1 7-7h11M80 2h11a7 7 0 0 1 7 7v11M98 80v11a7 7 0 0 1-7 7H80M20 98H9a7 7 0 0 1-7-7V80';

export function SheetScanner({
  isTorchOn,
  onPlan,
  onUnavailable,
}: SheetScannerProps): ReactElement {
  const { Viewfinder } = useServices().qrScanner;
  const isFocused = useIsFocused();
  const [rejectionReason, setRejectionReason] = useState<PlanPayloadErrorReason | null>(null);
  const hasScannedPlan = useRef(false);

  function handleScan(text: string): void {
    if (hasScannedPlan.current) return;
    try {
      onPlan(decodePlanPayload(text));
      hasScannedPlan.current = true;
    } catch (error) {
      if (!(error instanceof PlanPayloadError)) throw error;
      setRejectionReason(error.reason);
    }
  }

  return (
    <>
      <View style={styles.viewfinder}>
        {isFocused && (
          <Viewfinder isTorchOn={isTorchOn} onScan={handleScan} onUnavailable={onUnavailable} />
        )}
        <View aria-hidden style={styles.cornerMarks}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={CORNER_MARKS_PATH}
              fill="none"
              stroke={darkPalette.text}
              strokeWidth={1.6}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      {rejectionReason ? (
        <Notice {...REJECTION_NOTICES[rejectionReason]} isAnnounced />
      ) : (
        <Notice
          tone="primary"
          icon="qr-code"
          title="Point at the sheet's code"
          message="No signal needed. You check the plan before it is saved."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A camera picture is dark in both appearances.
  viewfinder: {
    flexGrow: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: darkPalette.border,
    backgroundColor: darkPalette.surface,
  },
  cornerMarks: { position: 'absolute', inset: spacing.xxl, pointerEvents: 'none' },
});
