import { useEffect, useState } from 'react';
import type { TemplatePreview } from '../../domain/templates/previewTemplate';
import { useAppStore, useZoneSession } from '../common/storeHooks';

/** Undefined until the first preview is ready. */
type PreviewResult = { preview: TemplatePreview } | { error: unknown } | undefined;

/** What the template would change in the open zone at the time when the screen opens. */
export function useTemplatePreview(templateId: string, createsGroups: boolean): PreviewResult {
  const { templates } = useAppStore();
  const { document } = useZoneSession().context;
  const [result, setResult] = useState<PreviewResult>();
  useEffect(() => {
    let isCurrent = true;
    templates.previewTemplate(templateId, document, { createsGroups }).then(
      (preview) => isCurrent && setResult({ preview }),
      (error: unknown) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [templates, templateId, document, createsGroups]);
  return result;
}
