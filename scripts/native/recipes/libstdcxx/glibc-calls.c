/* Debian's libgcc was built for glibc, and its unwinder calls two functions that musl lacks. */
#define _GNU_SOURCE
#include <link.h>
#include <sys/auxv.h>

/* The start of glibc's struct dl_find_object on arm64. */
struct found_object {
  unsigned long long flags;
  void *map_start, *map_end, *link_map, *eh_frame;
};

struct search {
  ElfW(Addr) address;
  struct found_object *result;
};

static int search_object(struct dl_phdr_info *object, size_t size, void *data) {
  struct search *search = data;
  void *eh_frame = 0;
  int holds_address = 0;
  for (int i = 0; i < object->dlpi_phnum; i++) {
    const ElfW(Phdr) *segment = &object->dlpi_phdr[i];
    ElfW(Addr) start = object->dlpi_addr + segment->p_vaddr;
    if (segment->p_type == PT_GNU_EH_FRAME) eh_frame = (void *)start;
    if (segment->p_type == PT_LOAD && search->address - start < segment->p_memsz) holds_address = 1;
  }
  if (holds_address) *search->result = (struct found_object){.eh_frame = eh_frame};
  return holds_address;
}

int _dl_find_object(void *address, struct found_object *result) {
  struct search search = {(ElfW(Addr))address, result};
  return dl_iterate_phdr(search_object, &search) ? 0 : -1;
}

unsigned long __getauxval(unsigned long type) { return getauxval(type); }
