import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/Text'

interface TableProps {
  label: string
  headers: string[]
  rows: ReactNode[][]
}

const getCellClasses = (columnIndex: number): string => (columnIndex === 0 ? 'flex-6' : 'flex-5 items-end')
const getCellAlignment = (columnIndex: number): 'start' | 'end' => (columnIndex === 0 ? 'start' : 'end')

export const Table = ({ label, headers, rows }: TableProps) => (
  <View role="table" aria-label={label}>
    <View role="row" className="flex-row items-end gap-2 pb-2">
      {headers.map((header, columnIndex) => (
        <View key={header} role="columnheader" className={getCellClasses(columnIndex)}>
          <Text variant="caption" tone="muted" align={getCellAlignment(columnIndex)}>
            {header}
          </Text>
        </View>
      ))}
    </View>
    {rows.map((cells, rowIndex) => (
      <View key={rowIndex} role="row" className="min-h-11 flex-row items-center gap-2 border-t border-line py-1">
        {cells.map((cell, columnIndex) => (
          <View key={columnIndex} role="cell" className={getCellClasses(columnIndex)}>
            {typeof cell === 'string' ? (
              <Text variant="note" align={getCellAlignment(columnIndex)}>
                {cell}
              </Text>
            ) : (
              cell
            )}
          </View>
        ))}
      </View>
    ))}
  </View>
)
