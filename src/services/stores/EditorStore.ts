import { makeAutoObservable, observableRef } from 'mobx';
import { deleteItem } from '../model/edits/itemEdits';
import { addLoad, addSource, suggestWireIndex } from '../model/edits/positionEdits';
import { addWire } from '../model/edits/wireEdits';
import {
  getItemName,
  isSameItem,
  listItems,
  type GeometryItem,
  type ItemType,
} from '../model/geometryItem';
import type { LocatedIssue } from '../model/issueLookup';
import { MAX_WIRE_COUNT } from '../model/limits';
import type { Geometry, Model } from '../model/types';
import { formatCount } from '../units/formatCount';
import { EditorModelStore, type ModelEdit } from './EditorModelStore';
import { InputGuardStore } from './InputGuardStore';
import type { OpenProjectStore } from './OpenProjectStore';

export type EditorTab = ItemType | 'environment';
export type TransformType = 'move' | 'rotate' | 'scale' | 'rescale';

/** What is below the drawing: the tabs, the form of the selected item, or that of a transform. */
type EditorPanel = 'tabs' | 'item' | TransformType;

interface Notice {
  text: string;
  hasUndo: boolean;
}

/** The selection and navigation inside the Geometry Editor. */
export class EditorStore {
  readonly modelStore: EditorModelStore;
  readonly inputGuard = new InputGuardStore();
  tab: EditorTab = 'wire';
  /** The end whose coordinate has the focus. */
  activeEnd: 1 | 2 | null = null;
  /** The result of a transform that has not been applied yet. */
  previewModel: Model | null = null;
  /** Increases when the model changes other than through a field, so that forms start afresh. */
  formRevision = 0;
  private latestNotice: Notice | null = null;
  private requestedPanel: EditorPanel = 'tabs';
  private requestedItem: GeometryItem | null = null;

  constructor(private readonly openProjectStore: OpenProjectStore) {
    this.modelStore = new EditorModelStore(openProjectStore);
    makeAutoObservable<this, 'latestNotice' | 'requestedItem'>(
      this,
      { latestNotice: observableRef, previewModel: observableRef, requestedItem: observableRef },
      { autoBind: true },
    );
  }

  /** null also when an undo has removed the item. */
  get selectedItem(): GeometryItem | null {
    const item = this.requestedItem;
    return item && item.index < listItems(this.geometry, item.type).length ? item : null;
  }

  get panel(): EditorPanel {
    return this.requestedPanel === 'item' && !this.selectedItem ? 'tabs' : this.requestedPanel;
  }

  /** A notice with Undo lasts only while Undo would revert the edit that it describes. */
  get notice(): Notice | null {
    const notice = this.latestNotice;
    const isSuperseded = notice?.text !== this.openProjectStore.lastEditDescription;
    return notice?.hasUndo && isSuperseded ? null : notice;
  }

  private get geometry(): Geometry {
    return this.modelStore.project.geometry;
  }

  showPanel(panel: EditorPanel): void {
    this.modelStore.endFieldEdit();
    this.requestedPanel = panel;
    this.latestNotice = null;
    this.activeEnd = null;
  }

  showTab(tab: EditorTab): void {
    this.tab = tab;
    this.showPanel('tabs');
  }

  /** Highlights the item in the drawing and in its table. */
  selectItem(item: GeometryItem): void {
    // A new object, so that selecting the same item again brings its row back into view.
    this.requestedItem = { ...item };
    this.showTab(item.type);
  }

  editItem(item: GeometryItem): void {
    this.selectItem(item);
    this.showPanel('item');
  }

  /** A first tap selects and a second one edits. An open form follows the tap. */
  handleDrawingTap(item: GeometryItem | null): void {
    if (item === null) {
      if (this.panel === 'tabs') this.requestedItem = null;
    } else if (this.panel === 'item' || isSameItem(this.selectedItem, item)) {
      this.inputGuard.guardAction(() => this.editItem(item));
    } else {
      this.inputGuard.guardAction(() => this.selectItem(item));
    }
  }

  showIssue({ issue, item }: LocatedIssue): void {
    if (item !== null) this.selectItem(item);
    else if (issue.code === 'noWires') this.showTab('wire');
    else this.showTab(issue.code === 'noSource' ? 'source' : 'environment');
  }

  /** Applies an edit that no field makes. Returns false when it would exceed MAX_WIRE_COUNT. */
  applyCommand(description: string, editModel: ModelEdit): boolean {
    const model = editModel(this.modelStore.project);
    const isAllowed =
      model.geometry.wires.length <= Math.max(MAX_WIRE_COUNT, this.geometry.wires.length);
    if (isAllowed) this.modelStore.applyEdit(description, () => model);
    this.resetForms();
    const text = isAllowed ? description : `An antenna can have at most ${MAX_WIRE_COUNT} wires`;
    this.latestNotice = { text, hasUndo: isAllowed };
    return isAllowed;
  }

  /** Applies an edit that appends one item, and opens the form of that item. */
  appendItem(type: ItemType, editModel: ModelEdit): void {
    const item = { type, index: listItems(this.geometry, type).length };
    if (this.applyCommand(`${getItemName(item)} was added`, editModel)) this.editItem(item);
  }

  /** The wire that gets a new source or load. */
  get targetWireIndex(): number {
    const item = this.selectedItem;
    return item?.type === 'wire' ? item.index : suggestWireIndex(this.modelStore.project);
  }

  addItem(type: ItemType): void {
    const addToWire = type === 'source' ? addSource : addLoad;
    this.appendItem(
      type,
      type === 'wire' ? addWire : model => addToWire(model, this.targetWireIndex),
    );
  }

  /** A deleted source leaves its wire selected, so that the next source goes on that wire. */
  deleteItem(item: GeometryItem): void {
    const source = item.type === 'source' ? this.geometry.sources[item.index] : undefined;
    this.requestedItem = source ? { type: 'wire', index: source.wireIndex } : null;
    this.showTab(item.type);
    this.applyCommand(describeDeletion(this.geometry, item), model => deleteItem(model, item));
  }

  undoEdit(): void {
    this.openProjectStore.undoEdit();
    this.resetForms();
  }

  redoEdit(): void {
    this.openProjectStore.redoEdit();
    this.resetForms();
  }

  /** Makes every field show the model's value, which discards invalid text. */
  resetForms(): void {
    this.formRevision++;
    this.requestedItem = this.selectedItem;
    this.showPanel(this.panel);
  }

  showNotice(text: string | null): void {
    this.latestNotice = text === null ? null : { text, hasUndo: false };
  }

  setActiveEnd(end: 1 | 2 | null): void {
    this.activeEnd = end;
  }

  setPreviewModel(model: Model | null): void {
    this.previewModel = model;
  }
}

function describeDeletion(geometry: Geometry, item: GeometryItem): string {
  const attachments = (['source', 'load'] as const).flatMap(type => {
    const count = geometry[`${type}s`].filter(({ wireIndex }) => wireIndex === item.index).length;
    return item.type === 'wire' && count > 0 ? [formatCount(count, type)] : [];
  });
  const suffix = attachments.length > 0 ? `, with ${attachments.join(' and ')}` : '';
  return `${getItemName(item)} was deleted${suffix}`;
}
