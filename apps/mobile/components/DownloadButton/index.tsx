import { endpoints } from '@dlt/domain/contract';
import { MINUTE } from '@dlt/domain/time';
import { useState, type ReactNode } from 'react';
import { announceFailure } from '@/components/Banner';
import { Button } from '@/components/Button';
import { http } from '@/config/http';
import { saveFile } from '@/device/saveFile';

interface DownloadButtonProps {
  label: string;
  from: 'exportMyData' | 'exportCash';
  fileName: string;
}

export function DownloadButton({ label, from, fileName }: DownloadButtonProps): ReactNode {
  const [busy, setBusy] = useState(false);
  const { path, produces } = endpoints[from];

  function download(): void {
    setBusy(true);
    http
      .get<ArrayBuffer>(path, { responseType: 'arraybuffer', timeout: MINUTE })
      .then(({ data }) => saveFile(fileName, produces.replace(/;.*/, ''), data))
      .catch(announceFailure)
      .finally(() => setBusy(false));
  }

  return (
    <Button
      online
      variant="outlined"
      icon="download-outline"
      label={label}
      busy={busy}
      onPress={download}
    />
  );
}
