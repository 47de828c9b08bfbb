import type { ImportKind } from '@lanyard/core/rules/imports';
import type { ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { Row } from '@/components/common/Row';
import { Well } from '@/components/common/Well';

export function ImportRow({ kind, hint }: { kind: ImportKind; hint: string }): ReactElement {
  const screens = useScreens();
  return (
    <Row
      leading={<Well icon="cloud-upload" hue="blue" size={40} />}
      title="Import from a file"
      lines={[hint]}
      onPress={() => screens.navigate('Import', { kind })}
    />
  );
}
