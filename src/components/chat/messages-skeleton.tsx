import type { ReactElement } from "react";

import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";

export function MessagesSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-6 w-16 self-center" />
      <SkeletonBlock className="h-20 w-3/4" />
      <SkeletonBlock className="h-11 w-3/5 self-end" />
      <SkeletonBlock className="h-14 w-1/2" />
      <SkeletonBlock className="h-16 w-2/3 self-end" />
    </Skeleton>
  );
}
